import { lazy, Suspense } from 'react';

import type { BarChartProps } from './BarChart';

const BarChart = lazy(() => import('./BarChart'));

export const LazyBarChart = (props: BarChartProps) => (
  <Suspense>
    <BarChart {...props} />
  </Suspense>
);
