import { renderHook } from '@testing-library/react-native';

import { useRequest } from './useRequest';

test('fetches once for a repeated query parameter', () => {
  const fetchValue = jest.fn(() => new Promise(() => {}));
  const { rerender } = renderHook(() => useRequest(fetchValue, ['a', 'b'] as unknown as string));

  rerender({});

  expect(fetchValue).toHaveBeenCalledTimes(1);
});
