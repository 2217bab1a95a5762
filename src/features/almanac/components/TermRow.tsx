import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fact, PanchangTerm } from '@/features/almanac/use-panchang-facts';
import { Card, DetailRow, Sheet, Text } from '@/shared/ui';

type Props = { term: PanchangTerm; facts: Record<PanchangTerm, Fact> };

/** A fact that explains its term when pressed. */
export function TermRow({ term, facts }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  return (
    <>
      <DetailRow {...facts[term]} indicator="info" onPress={() => setIsExplanationOpen(true)} />
      {isExplanationOpen && (
        <Sheet title={facts[term].label} onClose={() => setIsExplanationOpen(false)}>
          <Card>
            <Text>{t(`almanac.explanations.${term}`)}</Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
