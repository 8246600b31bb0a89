// The alert texts for the fixture game.

export const START_BODY = 'Scheduled to tip at 7:30 PM';
export const RESULT_BODY = 'Final · Celtics 102, Knicks 99';
export const REMINDER_BODY = 'Should be over · see the result';
