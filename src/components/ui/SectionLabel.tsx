import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from './AppText';

/** The label above a field or a group of rows. */
export function SectionLabel(props: AppTextProps): ReactNode {
  return <AppText variant="secondary" weight="semibold" color="foregroundMuted" {...props} />;
}
