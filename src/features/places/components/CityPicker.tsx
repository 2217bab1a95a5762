import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { loadCityTable, type Locality } from '@/domain/places';
import { FullScreenModal } from '@/shared/ui';

import { CitySearch } from './CitySearch';
import { CoordinatesForm } from './CoordinatesForm';

type Props = {
  title: string;
  onSelect: (locality: Locality) => void;
  /** Called after `onSelect` too. The owner then unmounts the picker. */
  onClose: () => void;
};

/** Picks a saved place, a bundled city or a location by coordinates. It stores nothing. */
export function CityPicker({ title, onSelect, onClose }: Props): ReactElement {
  const { data: table } = useQuery({ queryKey: ['cityTable'], queryFn: loadCityTable, staleTime: 'static' });
  const [query, setQuery] = useState('');
  const [isFormOpen, setIsFormOpen] = useState(false);

  function selectAndClose(locality: Locality): void {
    onSelect(locality);
    onClose();
  }

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <CitySearch
        table={table}
        query={query}
        onChangeQuery={setQuery}
        onSelect={selectAndClose}
        onEnterCoordinates={() => setIsFormOpen(true)}
      />
      {isFormOpen && table && (
        <CoordinatesForm
          table={table}
          initialName={query.trim()}
          onSubmit={selectAndClose}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </FullScreenModal>
  );
}
