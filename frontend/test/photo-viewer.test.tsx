import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PhotoViewerScreen } from '../app/media/PhotoViewerScreen';
import type { StackScreenProps } from '../app/navigation/types';

jest.mock('../src/hooks/use-photos', () => {
  const facts = {
    userName: 'Jo',
    takenAt: '2027-01-08T09:00:00Z',
    lat: null,
    lng: null,
    uploadState: 'uploaded',
  };
  const photos = ['first', 'second', 'third'].map((id) => ({ id, ...facts }));
  return { useOrderPhotos: () => ({ data: photos }), usePhotoUri: () => ({ data: 'file:///photo.jpg' }) };
});

/** Returns the mock of `navigation.setParams`. */
async function swipeSecondPhoto(lastEvent: { state: State; translationX: number }) {
  const setParams = jest.fn();
  const props = { route: { params: { orderId: 'order', photoId: 'second' } }, navigation: { setParams } };
  render(<PhotoViewerScreen {...(props as unknown as StackScreenProps<'PhotoViewer'>)} />, {
    wrapper: GestureHandlerRootView,
  });
  const events = [{ state: State.BEGAN }, { state: State.ACTIVE }, lastEvent];
  await act(async () => fireGestureHandler(getByGestureTestId('photo-swipe'), events));
  return setParams;
}

test.each([
  [-80, 'third'],
  [80, 'first'],
])('a swipe of %i points shows the %s photo', async (translationX, photoId) => {
  const setParams = await swipeSecondPhoto({ state: State.END, translationX });

  expect(setParams.mock.calls).toEqual([[{ photoId }]]);
});

test('a swipe that the system cancels keeps the photo', async () => {
  const setParams = await swipeSecondPhoto({ state: State.CANCELLED, translationX: -80 });

  expect(setParams).not.toHaveBeenCalled();
});

test('a swipe that ends at its activation point keeps the photo', async () => {
  const setParams = await swipeSecondPhoto({ state: State.END, translationX: 0 });

  expect(setParams).not.toHaveBeenCalled();
});
