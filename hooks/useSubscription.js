import { useEffect, useEffectEvent, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../store/deviceSlice';
import { retainSubscription, retrySubscription } from '../store/subscriptions/subscriptionThunks';

const STATUS_PRIORITY = ['error', 'offline', 'loading'];

/** Returns the status to show for data that comes from several subscriptions. */
function combineStatuses(statuses) {
  return STATUS_PRIORITY.find((status) => statuses.includes(status)) ?? 'live';
}

function getEntryStatus(entry, isOnline) {
  if (!entry) return 'loading';
  return isOnline ? entry.status : 'offline';
}

/** Keeps subscriptions open while the component is mounted, without rendering when they change. */
export function useRetainedSubscriptions(subscriptions) {
  const dispatch = useDispatch();
  const retainAll = useEffectEvent(() =>
    subscriptions.map((subscription) => dispatch(retainSubscription(subscription))),
  );
  const joinedKeys = subscriptions.map((subscription) => subscription.key).join();
  useEffect(() => {
    const releaseFunctions = retainAll();
    return () => releaseFunctions.forEach((release) => release());
  }, [joinedKeys]);
}

/**
 * Keeps subscriptions open while the component is mounted.
 * Returns `{ dataList, status, errorCode, retry }`. status is 'loading', 'live', 'offline' or
 * 'error'. An item of dataList is undefined until it is received or restored from the cache.
 * While selectIsPaused(state) is true, the result keeps its value and causes no render.
 */
export function useSubscriptions(subscriptions, selectIsPaused = () => false) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const keys = subscriptions.map((subscription) => subscription.key);
  const { entries } = useSelector(
    (state) => ({
      entries: keys.map((key) => state.subscriptions[key]),
      isPaused: selectIsPaused(state),
    }),
    (previous, next) => next.isPaused || shallowEqual(previous.entries, next.entries),
  );

  useRetainedSubscriptions(subscriptions);

  return {
    dataList: useMemo(() => entries.map((entry) => entry?.data), [entries]),
    status: combineStatuses(entries.map((entry) => getEntryStatus(entry, isOnline))),
    errorCode: entries.find((entry) => entry?.errorCode)?.errorCode ?? null,
    retry: () => keys.forEach((key) => dispatch(retrySubscription(key))),
  };
}

/** Returns `{ data, status, errorCode, retry }` for one subscription. Pass null to subscribe to nothing. */
export function useSubscription(subscription) {
  const { dataList, ...result } = useSubscriptions(subscription ? [subscription] : []);
  return { data: dataList[0], ...result };
}

/** Returns one `{ status, retry }` for the results of several subscription hooks. */
export function combineResults(results) {
  return {
    status: combineStatuses(results.map((result) => result.status)),
    retry: () => results.forEach((result) => result.retry()),
  };
}
