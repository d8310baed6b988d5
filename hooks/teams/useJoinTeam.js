import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useDependencies } from '../../contexts/DependenciesContext';
import {
  isValidJoinCode,
  JOIN_CODE_LENGTH,
  normalizeJoinCode,
} from '../../functions/domain/joinCode.js';
import { selectIsOnline } from '../../store/deviceSlice';
import { sendRequest } from '../../store/requestThunks';
import {
  CODE_NOT_FOUND_MESSAGE,
  getErrorMessage,
  OFFLINE_MESSAGE,
} from '../../utils/errorMessages';
import { useOnlineAction } from '../useOnlineAction';
import { useCodeLookup } from './useCodeLookup';

const PASTE_MESSAGE = `No code in that text. Copy the ${JOIN_CODE_LENGTH}-character code or the whole invitation.`;

/** The code being entered, its team, and the join request. onJoined receives the team's name. */
export function useJoinTeam(onJoined) {
  const dispatch = useDispatch();
  const { clipboard } = useDependencies();
  const isOnline = useSelector(selectIsOnline);
  // text keeps the typed letter case: uppercasing a controlled input duplicates characters on Android.
  const [text, setText] = useState('');
  const [isPasteRejected, setIsPasteRejected] = useState(false);
  const code = normalizeJoinCode(text);
  const hasExcludedCharacter = code.length === JOIN_CODE_LENGTH && !isValidJoinCode(code);

  const lookup = useCodeLookup(code);
  const joinRequest = useOnlineAction(async () => {
    await dispatch(sendRequest('joinTeam', { code }));
    onJoined(lookup.teamName);
  });

  function changeText(newText) {
    setText(newText);
    setIsPasteRejected(false);
    joinRequest.clearError();
  }

  function pasteText(pastedText) {
    const pastedCode = normalizeJoinCode(pastedText);
    if (pastedCode.length === JOIN_CODE_LENGTH) changeText(pastedCode);
    else setIsPasteRejected(true);
  }

  function getCodeErrorMessage() {
    if (isPasteRejected) return PASTE_MESSAGE;
    if (hasExcludedCharacter) return CODE_NOT_FOUND_MESSAGE;
    return lookup.error ? getErrorMessage(lookup.error) : joinRequest.errorMessage;
  }

  return {
    text,
    changeText,
    pasteText,
    pasteClipboard: async () => pasteText(await clipboard.getString()),
    errorMessage: getCodeErrorMessage(),
    offlineMessage: isOnline ? null : OFFLINE_MESSAGE,
    hasExcludedCharacter,
    isLookingUp: lookup.isPending,
    canRetryLookup: Boolean(lookup.error) && lookup.error.details?.reason !== 'not-found',
    retryLookup: lookup.retry,
    teamName: lookup.teamName,
    canJoin: isOnline && Boolean(lookup.teamName),
    isJoining: joinRequest.isPending,
    joinTeam: joinRequest.run,
  };
}
