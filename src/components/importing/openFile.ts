import type { Layout } from '@/lib/sheets/layout';
import type { Sheet } from '@/lib/sheets/sheet';

/** The file being imported, as every step of the flow sees it. */
export interface OpenFile<Field extends string> {
  /** The title of the flow's screens. */
  title: string;
  name: string;
  sheets: Sheet[];
  layout: Layout<Field>;
  labels: Record<Field, string>;
  editColumns: () => void;
  close: () => void;
}
