import { renderHook } from '@testing-library/react-native';

import { useKeepEndVisible } from './useKeepEndVisible';

const WIDTH = 390;

function buildPosition(offset: number, contentHeight: number) {
  return {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: WIDTH, height: contentHeight },
    layoutMeasurement: { width: WIDTH, height: 500 },
  };
}

function renderListAtEnd() {
  const scrollToEnd = jest.fn();
  const options = { listKey: 'latest', isEnabled: true };
  const tracker = renderHook(() => useKeepEndVisible({ current: { scrollToEnd } }, options)).result.current;
  tracker.handleContentSizeChange(WIDTH, 2000);
  tracker.trackPosition(buildPosition(1500, 2000));
  return { ...tracker, scrollToEnd };
}

it('returns to the end when a row grows', () => {
  const list = renderListAtEnd();

  list.handleContentSizeChange(WIDTH, 2060);

  expect(list.scrollToEnd).toHaveBeenCalled();
});

it('returns to the end after an offset correction', () => {
  const list = renderListAtEnd();
  list.trackPosition(buildPosition(1200, 1800));

  list.handleContentSizeChange(WIDTH, 1800);

  expect(list.scrollToEnd).toHaveBeenCalled();
});

it('keeps the position of a user who scrolled up', () => {
  const list = renderListAtEnd();
  list.trackPosition(buildPosition(1480, 2000));

  list.handleContentSizeChange(WIDTH, 2060);

  expect(list.scrollToEnd).not.toHaveBeenCalled();
});
