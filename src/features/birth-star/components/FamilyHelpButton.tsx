import InfoIcon from '@material-symbols/svg-400/rounded/info.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, Sheet, Text } from '@/shared/ui';

const TERMS = ['tarabalam', 'chandrashtama'] as const;

export function FamilyHelpButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('birthStar.family.explain');

  return (
    <>
      <IconButton
        icon={InfoIcon}
        size={20}
        color="textMuted"
        accessibilityLabel={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {TERMS.map((term) => (
            <Card key={term}>
              <Text role="heading" weight="semibold">
                {t(`birthStar.family.${term}`)}
              </Text>
              <Text color="textMuted">{t(`birthStar.family.${term}Description`)}</Text>
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
