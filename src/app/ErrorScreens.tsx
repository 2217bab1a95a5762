import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { type Action, EmptyView, Screen, ScrollBody, useAnnouncement } from '@/shared/ui';

import { ThemeProvider } from './ThemeProvider';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('common.errors.crashTitle')}
      action={{ label: t('common.errors.backToCalendar'), onPress: resetErrorBoundary }}
    />
  );
}

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen title={t('common.errors.storageTitle')} action={{ label: t('common.retry'), onPress: onRetry }} />
  );
}

function ErrorScreen({ title, action }: { title: string; action: Action }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <ThemeProvider preference="system">
      <Screen coversTabBar>
        <ScrollBody>
          <EmptyView
            icon={ErrorIcon}
            tone="danger"
            title={title}
            message={t('common.errors.dataKept')}
            action={action}
          />
        </ScrollBody>
      </Screen>
    </ThemeProvider>
  );
}
