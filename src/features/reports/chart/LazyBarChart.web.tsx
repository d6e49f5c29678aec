import { t } from '@lingui/core/macro';
import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Component } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';

import type { BarChartProps } from './BarChart';

const loadChart = () => import('./BarChart');
const OWN_COPY = { locateFile: (file: string) => `/${file}` };

/** A browser downloads Skia first. This is an error boundary, so that a failed download costs only the chart. */
export class LazyBarChart extends Component<BarChartProps> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    if (this.state.failed) return <Notice message={t`Couldn't load the chart. Reload the page to see it.`} />;
    return (
      <WithSkiaWeb
        getComponent={loadChart}
        opts={OWN_COPY}
        componentProps={this.props}
        fallback={
          <View role="progressbar" aria-label={t`Loading`} className="flex-1 rounded-inset bg-inset" />
        }
      />
    );
  }
}
