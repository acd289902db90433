import { render, screen, userEvent } from '@testing-library/react-native';

import { getDistanceMeters } from '@/domain/distance';
import { getRegionAround } from '@/domain/mapRegions';
import { ThemeProvider } from '@/theme';
import { HELSINKI } from '@test/fakes/location';
import { dragPin, getVisibleRegion, moveMap, pressMap } from '@test/mapEvents';

import { PinPicker } from './PinPicker';

jest.mock('@/store', () => ({ usePreference: () => [null] }));

const BERLIN = { lat: 52.52, lng: 13.405 };

async function renderPicker(initialProps = {}) {
  const onChange = jest.fn();
  const buildElement = (props) => (
    <ThemeProvider preference="light">
      <PinPicker
        position={null}
        icon="heart"
        onChange={onChange}
        onChooseCity={jest.fn()}
        {...props}
      />
    </ThemeProvider>
  );
  const { rerender } = await render(buildElement(initialProps));
  return { onChange, setProps: (props) => rerender(buildElement(props)) };
}

const queryPin = () => screen.queryByRole('image', { name: 'Pin' });

test('there is no pin without a position', async () => {
  await renderPicker();

  expect(queryPin()).toBeNull();
});

test('pressing the map reports the position', async () => {
  const { onChange } = await renderPicker();

  await pressMap(BERLIN);

  expect(onChange).toHaveBeenCalledWith(BERLIN);
});

test('dragging the pin reports the position', async () => {
  const { onChange } = await renderPicker({ position: HELSINKI });

  await dragPin({ lat: 60.17, lng: 24.945 });

  expect(onChange).toHaveBeenCalledWith({ lat: 60.17, lng: 24.945 });
});

test('a longitude of -182.81 is reported as 177.19', async () => {
  const { onChange } = await renderPicker();

  await pressMap({ lat: -16.8, lng: -182.81 });

  expect(onChange).toHaveBeenCalledWith({ lat: -16.8, lng: expect.closeTo(177.19) });
});

test('“Put pin here” reports the centre of the panned map', async () => {
  const { onChange } = await renderPicker({ position: HELSINKI });
  await moveMap(getRegionAround(BERLIN, 500));

  await userEvent.press(screen.getByRole('button', { name: 'Put pin here' }));

  expect(onChange).toHaveBeenCalledWith(BERLIN);
});

test('the world view offers a city search in place of “Put pin here”', async () => {
  await renderPicker();

  expect(screen.getByRole('button', { name: 'Find a city' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Put pin here' })).toBeNull();
});

test('the map follows a position that the form sets', async () => {
  const { setProps } = await renderPicker({ position: HELSINKI });

  await setProps({ position: BERLIN });

  expect(getDistanceMeters(getVisibleRegion(), BERLIN)).toBeLessThan(1);
  expect(queryPin()).toBeOnTheScreen();
});

test('placing the pin keeps the user’s zoom', async () => {
  const { setProps } = await renderPicker();
  const region = getRegionAround(HELSINKI, 5000);
  await moveMap(region);

  await pressMap({ lat: 60.18, lng: 24.95 });
  await setProps({ position: { lat: 60.18, lng: 24.95 } });

  expect(getVisibleRegion()).toEqual({ ...region, lat: 60.18, lng: 24.95 });
});

test('a city moves the map without placing the pin', async () => {
  const { onChange, setProps } = await renderPicker();

  await setProps({ cityCenter: BERLIN });

  expect(getDistanceMeters(getVisibleRegion(), BERLIN)).toBeLessThan(1);
  expect(onChange).not.toHaveBeenCalled();
});

test('“Zoom in” narrows the visible region', async () => {
  await renderPicker({ position: HELSINKI });
  const { latDelta } = getVisibleRegion();

  await userEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  expect(getVisibleRegion().latDelta).toBeLessThan(latDelta);
});
