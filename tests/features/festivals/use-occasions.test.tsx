import { act, renderHook } from '@testing-library/react-native';

import { useOccasions } from '@/features/festivals/use-occasions';
import { loadStores, StoresContext } from '@/stores';
import { prepareScenario } from '@dev/scenario';

test('computes the occasions in a later task than the first render', async () => {
  const stores = await loadStores(await prepareScenario({}));
  jest.useFakeTimers();
  const { result } = await renderHook(() => useOccasions('2027-01-15', 1), {
    wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext>,
  });
  expect(result.current).toBeNull();

  await act(() => jest.runOnlyPendingTimers());

  expect(result.current.occasions).toMatchObject([{ id: 'makarSankranti' }]);
});
