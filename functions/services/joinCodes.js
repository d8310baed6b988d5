import { randomInt, randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { isValidJoinCode, JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '../domain/joinCode.js';
import { CODE_LOOKUP_WINDOW_MINUTES, MAX_FAILED_CODE_LOOKUPS } from '../domain/limits.js';
import { runCallerTransaction } from './accounts.js';
import { getFailedLookupsReference, getJoinCodeReference, getTeamReference } from './references.js';
import { createRefusal } from './refusals.js';

const CODE_LOOKUP_WINDOW_MS = CODE_LOOKUP_WINDOW_MINUTES * 60 * 1000;

function generateJoinCode() {
  const generateCharacter = () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];
  return Array.from({ length: JOIN_CODE_LENGTH }, generateCharacter).join('');
}

/** Reserves and returns an unused code for teamId. It writes, so call it after every other read. */
export async function reserveJoinCode(scope, teamId) {
  const { firestore, transaction, now } = scope;
  const reservation = await transaction.get(getJoinCodeReference(firestore, generateJoinCode()));
  if (reservation.exists) return reserveJoinCode(scope, teamId);

  transaction.create(reservation.ref, { teamId, createdAt: Timestamp.fromMillis(now) });
  return reservation.id;
}

async function readTeamByCode({ firestore, transaction }, code) {
  if (!isValidJoinCode(code)) return null;
  const reservation = await transaction.get(getJoinCodeReference(firestore, code));
  if (!reservation.exists) return null;

  const team = await transaction.get(getTeamReference(firestore, reservation.get('teamId')));
  return { id: team.id, ...team.data(), codeCreatedAt: reservation.get('createdAt') };
}

/** Runs operation(scope, team) for the team that code belongs to, and rate-limits unknown codes. */
export async function runCodeTransaction(context, code, operation) {
  const { firestore, userId, now } = context;
  const callId = randomUUID();
  const { isFound, response } = await runCallerTransaction(context, async (scope) => {
    const failedLookups = await scope.transaction.get(getFailedLookupsReference(firestore, userId));
    // The SDK runs a transaction again when its commit's outcome is unknown, even if it succeeded.
    if (failedLookups.get('lastCallId') === callId) return { isFound: false };

    const failureTimes = (failedLookups.get('failureTimes') ?? []).filter(
      (time) => time.toMillis() > now - CODE_LOOKUP_WINDOW_MS,
    );
    if (failureTimes.length >= MAX_FAILED_CODE_LOOKUPS) {
      throw createRefusal(
        'rate-limited',
        `userId ${userId} failed ${failureTimes.length} lookups in ${CODE_LOOKUP_WINDOW_MINUTES} minutes`,
      );
    }

    const team = await readTeamByCode(scope, code);
    if (team) return { isFound: true, response: await operation(scope, team) };

    // Throwing inside the transaction would roll this write back.
    scope.transaction.set(failedLookups.ref, {
      failureTimes: [...failureTimes, Timestamp.fromMillis(now)],
      lastCallId: callId,
    });
    return { isFound: false };
  });

  if (!isFound) throw createRefusal('not-found', 'code matches no team');
  return response;
}
