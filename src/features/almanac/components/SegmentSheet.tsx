import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySegment } from '@/domain/almanac';
import { Card, Sheet, Text } from '@/shared/ui';

type Props = { segment: DaySegment; title: string; onClose: () => void };

/** Explains the kalam and the choghadiya of a segment. */
export function SegmentSheet({ segment: { kalam, choghadiya }, title, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      {kalam && (
        <Card>
          <Text role="heading" weight="semibold">
            {t(`names.terms.${kalam}`)}
          </Text>
          <Text>{t(`almanac.explanations.${kalam}`)}</Text>
        </Card>
      )}
      <Card>
        <Text
          role="heading"
          weight="semibold"
        >{`${t('almanac.choghadiya.title')} · ${t(`almanac.choghadiya.${choghadiya}`)}`}</Text>
        <Text>{t('almanac.explanations.choghadiya')}</Text>
      </Card>
    </Sheet>
  );
}
