import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { loadCityTable, type Locality } from '@/domain/places';
import { Dialog, FullScreenModal } from '@/shared/ui';

import { CitySearch } from './CitySearch';
import { CoordinatesForm } from './CoordinatesForm';

type Props = {
  title: string;
  onSelect: (locality: Locality) => void;
  /** Called after `onSelect` too. The owner then unmounts the picker. */
  onClose: () => void;
};

type Step = 'search' | 'form' | 'editedForm' | 'confirmDiscard';

/** Picks a saved place, a bundled city or a location by coordinates. It stores nothing. */
export function CityPicker({ title, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: table } = useQuery({ queryKey: ['cityTable'], queryFn: loadCityTable, staleTime: 'static' });
  const [query, setQuery] = useState('');
  const [step, setStep] = useState<Step>('search');

  function selectAndClose(locality: Locality): void {
    onSelect(locality);
    onClose();
  }

  function goBack(): void {
    if (step === 'search') onClose();
    else setStep(step === 'editedForm' ? 'confirmDiscard' : 'search');
  }

  // The search and the form share one modal, because iOS cannot dismiss two stacked modals at once.
  return (
    <FullScreenModal title={step === 'search' ? title : t('places.coordinates.title')} onClose={goBack}>
      {step === 'search' || !table ? (
        <CitySearch
          table={table}
          query={query}
          onChangeQuery={setQuery}
          onSelect={selectAndClose}
          onEnterCoordinates={() => setStep('form')}
        />
      ) : (
        <CoordinatesForm
          table={table}
          initialName={query.trim()}
          onEdit={() => setStep('editedForm')}
          onSubmit={selectAndClose}
        />
      )}
      {step === 'confirmDiscard' && (
        <Dialog
          title={t('places.coordinates.discardTitle')}
          actions={[{ label: t('places.coordinates.discard'), variant: 'danger', onPress: () => setStep('search') }]}
          onCancel={() => setStep('editedForm')}
        />
      )}
    </FullScreenModal>
  );
}
