import type { ActionController } from '@/hooks/useActionController';
import type { Action } from '@/utils/actions/types';

import type { SendInput } from './content';

/** Resolves to null on failure, which the controller reports in its `errorMessage`. */
export function tryUpdateAction(
  controller: ActionController,
  input: SendInput,
): Promise<Action | null> {
  return controller.updateAction(input).catch(() => null);
}
