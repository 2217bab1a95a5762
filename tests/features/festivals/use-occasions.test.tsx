import { renderHook } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useOccasions } from '@/features/festivals/use-occasions';
import { loadStores, StoresContext } from '@/stores';
import { prepareScenario } from '@dev/scenario';

test('commits the first render before it computes the occasions', async () => {
  const stores = await loadStores(await prepareScenario({}));
  const committedDates = [];

  await renderHook(
    () => {
      const result = useOccasions('2027-01-15', 1);
      useEffect(() => void committedDates.push(result && result.occasions.map(({ date }) => date)), [result]);
    },
    { wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext> },
  );

  expect(committedDates).toEqual([null, ['2027-01-15']]);
});
