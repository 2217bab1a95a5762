import { EMPTY_PLACE_SELECTION, type PlaceSelection, placeSelectionSchema } from '@/domain/places';
import type { Services } from '@/platform';

import { type DocumentStore, loadDocumentStore } from './persistence';

export function loadPlacesStore({ storage }: Pick<Services, 'storage'>): Promise<DocumentStore<PlaceSelection>> {
  return loadDocumentStore(storage, {
    key: 'places',
    version: 1,
    schema: placeSelectionSchema,
    defaultValue: EMPTY_PLACE_SELECTION,
  });
}
