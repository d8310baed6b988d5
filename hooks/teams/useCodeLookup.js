import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { isValidJoinCode } from '../../functions/domain/joinCode.js';
import { selectIsOnline } from '../../store/deviceSlice';
import { sendRequest } from '../../store/requestThunks';

/** Looks up code once it is valid and the device is online. An answer for an earlier code is ignored. */
export function useCodeLookup(code) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState(null);
  if (result && result.code !== code) setResult(null);
  const isPending = isOnline && isValidJoinCode(code) && result === null;

  useEffect(() => {
    if (!isPending) return undefined;
    let isCurrent = true;
    const storeResult = (fields) => isCurrent && setResult({ code, ...fields });

    dispatch(sendRequest('lookupCode', { code })).then(storeResult, (error) =>
      storeResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [code, dispatch, isPending]);

  return {
    teamName: result?.teamName,
    error: result?.error,
    isPending,
    retry: () => setResult(null),
  };
}
