import { Gesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { createStore } from 'zustand';
import { HAS_MOUSE } from '../../service/pointer';

const LONG_PRESS_MS = 300;
const MIN_MOUSE_DISTANCE = 6;

const measureView = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );

const containsPoint = (box, { x, y }) =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

/**
 * Drag-to-swap controller. One pan gesture covers the whole list, and mounted seats are measured
 * when it starts. `store` holds the `source` and `target` seats and the current callbacks.
 */
export function createSeatDrag() {
  const store = createStore(() => ({
    source: null,
    target: null,
    onSwap: null,
    onPressSeat: null,
  }));
  const pointer = makeMutable({ x: 0, y: 0 });
  const seatsByView = new Map();
  let container = null;
  let startPoint = null;
  let seatBoxes = [];
  let isActive = false;

  const findSeatAt = (point) => seatBoxes.find((box) => containsPoint(box, point))?.seat ?? null;

  // Boxes are relative to the container, like the gesture's x and y, and exclude off-screen rows.
  async function measureSeats() {
    const origin = await measureView(container);
    const measureSeat = async ([view, seat]) => {
      const box = await measureView(view);
      return { ...box, x: box.x - origin.x, y: box.y - origin.y, seat };
    };
    const boxes = await Promise.all([...seatsByView].map(measureSeat));
    return boxes.filter(({ y, height }) => y + height > 0 && y < origin.height);
  }

  async function selectSource() {
    seatBoxes = await measureSeats();
    const source = findSeatAt(startPoint);
    if (isActive && source?.playerId) store.setState({ source });
  }

  const pan = HAS_MOUSE
    ? Gesture.Pan().minDistance(MIN_MOUSE_DISTANCE)
    : Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS);
  const gesture = pan
    .runOnJS(true)
    .onBegin(({ x, y }) => {
      startPoint = { x, y };
      pointer.set(startPoint);
    })
    .onStart(() => {
      isActive = true;
      selectSource();
    })
    .onUpdate(({ x, y }) => {
      pointer.set({ x, y });
      if (store.getState().source) store.setState({ target: findSeatAt({ x, y }) });
    })
    .onEnd((point, isCompleted) => {
      const { source, onSwap } = store.getState();
      const target = findSeatAt(point);
      if (isCompleted && source && target && source !== target) onSwap(source, target);
    })
    .onFinalize(() => {
      store.setState({ source: null, target: null });
      // Deferred so that the click a browser fires after a drag is still ignored.
      setTimeout(() => (isActive = false));
    });

  return {
    store,
    gesture,
    pointer,
    isActive: () => isActive,
    pressSeat(seat) {
      if (!isActive) store.getState().onPressSeat(seat);
    },
    setContainer(view) {
      container = view;
    },
    registerSeat(view, seat) {
      seatsByView.set(view, seat);
      return () => void seatsByView.delete(view);
    },
  };
}
