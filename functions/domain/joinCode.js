export const JOIN_CODE_LENGTH = 6;

/** Uppercase letters and digits, without O, 0, I and 1. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

// The greedy prefix selects the last label, because a team name can contain one too.
const INVITATION_PATTERN = /^[\s\S]*CODE:\s*([A-Z0-9]{6})\b/;

export function createInvitationMessage(teamName, joinCode) {
  return `Join ${teamName} on Spotup. Open the app, tap Join Team and enter this code: ${joinCode}`;
}

/**
 * Returns the uppercase letters and digits of a typed code, or the code in a pasted invitation.
 * The result can have any length and can contain characters outside JOIN_CODE_ALPHABET.
 */
export function normalizeJoinCode(text) {
  const uppercaseText = text.normalize('NFKC').toUpperCase();
  const invitationMatch = INVITATION_PATTERN.exec(uppercaseText);
  return invitationMatch ? invitationMatch[1] : uppercaseText.replace(/[^A-Z0-9]/g, '');
}

export function isValidJoinCode(code) {
  return (
    code.length === JOIN_CODE_LENGTH &&
    [...code].every((character) => JOIN_CODE_ALPHABET.includes(character))
  );
}
