import { alertDismissed } from '../../redux/alerts';
import { callApi } from '../../redux/call-api';
import { refreshAreas } from '../../redux/reads';
import type { Thunk } from '../../redux/store';
import type { ApiFailure } from '../../services/api';

type Which = { id: string; upToSeq?: undefined } | { id?: undefined; upToSeq: number };

/** Marks one notification read, or all up to a number, and takes their alerts away. */
export const markRead =
  ({ id, upToSeq }: Which): Thunk<Promise<ApiFailure | undefined>> =>
  async (dispatch, _getState, { systemAlerts }) => {
    dispatch(alertDismissed(id));
    systemAlerts.dismiss(id);
    const which = id ? { ids: [id] } : { upToSeq };
    const { error } = await dispatch(callApi('markNotificationsRead', which));
    if (!error) dispatch(refreshAreas(['notifications']));
    return error;
  };
