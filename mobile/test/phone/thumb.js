import { act } from '@testing-library/react-native';
import { wait } from './phone';

const hostsAround = (element) =>
  element ? [...hostsAround(element.parent), ...(typeof element.type === 'string' ? [element] : [])] : [];

function touchEvent([startX, startY], [pageX, pageY], timestamp) {
  const nativeEvent = { pageX, pageY, timestamp };
  const track = {
    touchActive: true,
    currentPageX: pageX,
    currentPageY: pageY,
    currentTimeStamp: timestamp,
    previousPageX: startX,
    previousPageY: startY,
  };
  return {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { ...nativeEvent, touches: [nativeEvent], changedTouches: [nativeEvent] },
    touchHistory: {
      touchBank: [track],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timestamp,
    },
  };
}

/**
 * One touch, negotiated among the views' real handlers as React Native's responder system does it. Resolves
 * to whether another view asked to take it.
 */
export async function touch(element, { at = [100, 100], slide = 0, isScroll = false, thenWait = 100 } = {}) {
  const hosts = hostsAround(element).map(({ props }) => props);
  const tellAll = (handler, event) => hosts.forEach((props) => props[handler]?.(event));
  const down = touchEvent(at, at, performance.now());
  const moved = touchEvent(at, [at[0] + slide, at[1]], performance.now() + 1);
  let rival;

  await act(async () => {
    let responder =
      hosts.find((props) => props.onStartShouldSetResponderCapture?.(down)) ??
      hosts.findLast((props) => props.onStartShouldSetResponder?.(down));
    responder.onResponderGrant?.(down);
    tellAll('onTouchStart', down);

    if (slide > 0) tellAll('onTouchMove', moved);
    if (isScroll) {
      // On iOS, the scroll view takes over the response, and the touch goes on to end as usual.
      responder.onResponderTerminate(moved);
      return tellAll('onTouchEnd', moved);
    }
    const above = slide > 0 ? hosts.slice(0, hosts.indexOf(responder)) : [];
    rival = above.find((props) => props.onMoveShouldSetResponderCapture?.(moved));
    if (rival && responder.onResponderTerminationRequest(moved)) {
      responder.onResponderTerminate(moved);
      responder = rival;
    }
    responder.onResponderRelease?.(moved);
    tellAll('onTouchEnd', moved);
  });
  await wait(thenWait);
  return rival !== undefined;
}
