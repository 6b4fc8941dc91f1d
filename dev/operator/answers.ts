export const operatorAnswers = ['signed', 'rejected', 'failed', 'never'] as const;
export type OperatorAnswer = (typeof operatorAnswers)[number];

/** Where the preview's panel reads (GET) and sets (PUT) the answer. */
export const answerPath = '/operator/answer';
