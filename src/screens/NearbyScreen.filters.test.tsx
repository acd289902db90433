import { screen, waitFor } from '@testing-library/react-native';

import { lightTheme } from '@/theme';
import { createFakeGeo } from '@test/fakes/geo';
import { findButton } from '@test/interactions';
import { getPositionAt, nova, renderNearby, waitForPicks } from '@test/nearby';
import { startApp } from '@test/renderApp';

test('a query in a note shows that note with the word marked', async () => {
  const { user } = await renderNearby();
  await user.paste(await screen.findByRole('searchbox', { name: 'Search nearby' }), 'TERRACE');
  await waitForPicks(['Crane']);
  expect(screen.getByText('terrace')).toHaveStyle({ backgroundColor: lightTheme.colors.highlight });
});

test('a category narrows the picks', async () => {
  const { user } = await renderNearby();
  await user.press(await screen.findByRole('checkbox', { name: 'Café' }));
  await waitForPicks(['Crane']);
});

test('a category narrows the provider search', async () => {
  const searchPlaces = jest.fn(createFakeGeo().searchPlaces);
  const { user } = await renderNearby({ geo: createFakeGeo({ searchPlaces }) });
  await user.press(await screen.findByRole('checkbox', { name: 'Café' }));
  await waitFor(() =>
    expect(searchPlaces).toHaveBeenLastCalledWith(expect.objectContaining({ categoryId: 'cafe' })),
  );
});

test('the friend filter lists only the picks of that friend', async () => {
  const { user } = await renderNearby();
  await user.press(await findButton('Whose taste: All friends'));
  await user.press(await screen.findByRole('checkbox', { name: 'Marco Rossi, 1 pick here' }));
  await user.press(await findButton('Done'));
  await waitForPicks(['Nova']);
  expect(screen.queryByRole('heading', { name: 'More nearby' })).toBeNull();
});

test('Clear filters restores the picks', async () => {
  const { user } = await renderNearby();
  await user.press(await screen.findByRole('checkbox', { name: 'Hotel' }));
  await user.press(await findButton('Clear filters'));
  await waitForPicks(['Crane', 'Nova']);
});

test('without picks in range, one tap widens the radius', async () => {
  const { user } = await renderNearby({ places: [{ ...nova, ...getPositionAt(3000) }] });
  expect(await screen.findByText('Your friends have 1 pick within 5 km.')).toBeOnTheScreen();
  await user.press(await findButton('Widen to 5 km'));
  await waitForPicks(['Nova']);
});

test('the radius is remembered after a restart', async () => {
  const { user, services, unmount } = await renderNearby();
  await user.press(await screen.findByRole('radio', { name: '2 km' }));
  await unmount();
  await startApp(services, '/nearby');
  expect(await screen.findByRole('radio', { name: '2 km' })).toBeChecked();
});
