import { useEffect, useState, type ReactElement } from 'react';
import { answerPath, type OperatorAnswer } from '../../operator/answers.ts';
import { Choices } from './Choices';

async function exchange(change?: OperatorAnswer): Promise<OperatorAnswer> {
  const response = await fetch(answerPath, change && { method: 'PUT', body: change });
  return (await response.text()) as OperatorAnswer;
}

/** There is one operator, so this holds for both phones. */
export function OperatorControl(): ReactElement {
  const [answer, setAnswer] = useState<OperatorAnswer>('signed');
  useEffect(() => void exchange().then(setAnswer), []);
  return (
    <Choices
      title="The signature operator answers"
      labels={{ signed: 'Signed', rejected: 'Rejected', failed: 'Failed', never: 'Never' }}
      value={answer}
      onChange={(change) => void exchange(change).then(setAnswer)}
    />
  );
}
