import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...view }: ViewProps): ReactElement {
  return <View {...view} className={`gap-3 rounded-3xl border border-border bg-card p-5 ${className}`} />;
}
