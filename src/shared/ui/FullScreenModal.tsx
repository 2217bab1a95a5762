import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { Button } from './Button';
import { Screen } from './Screen';
import { TitleBar } from './TitleBar';

type Props = PropsWithChildren<{ title: string; right?: ReactNode; onClose: () => void }>;

/** A modal with Cancel and a title, for a search or a long list. It is open while it is mounted. */
export function FullScreenModal({ title, right, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Modal statusBarTranslucent navigationBarTranslucent transparent animationType="fade" onRequestClose={onClose}>
      <Screen coversTabBar>
        <TitleBar
          title={title}
          left={<Button variant="muted" label={t('common.cancel')} onPress={onClose} />}
          right={right}
        />
        {children}
      </Screen>
    </Modal>
  );
}
