import { useValue } from '@legendapp/state/react';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FILL_STYLE } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

interface DraftItemLayoutProps {
  title: string;
  children: ReactNode;
  onDone: () => void;
  onRemove: (() => void) | null;
}

/** The screen around the fields of an offering or a promotion. */
export function DraftItemLayout({
  title,
  children,
  onDone,
  onRemove,
}: DraftItemLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useValue(useSession().business.isLoaded);
  // A link can open this screen before the first fetch, when an edit would replace the whole list.
  if (!isLoaded) return <Redirect href="/business" />;
  return (
    <Screen>
      <StackHeader
        title={title}
        actions={
          onRemove && (
            <IconButton
              icon="trash-can-outline"
              label={t('businessItems.remove')}
              onPress={onRemove}
            />
          )
        }
      />
      <FormScrollView>{children}</FormScrollView>
      <ActionBar>
        <Button label={t('businessItems.done')} onPress={onDone} style={FILL_STYLE} />
      </ActionBar>
    </Screen>
  );
}
