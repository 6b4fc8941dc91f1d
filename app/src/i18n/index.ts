import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import approvals from './en/approvals.json';
import attendance from './en/attendance.json';
import auth from './en/auth.json';
import common from './en/common.json';
import home from './en/home.json';
import kit from './en/kit.json';
import map from './en/map.json';
import media from './en/media.json';
import notifications from './en/notifications.json';
import requests from './en/requests.json';
import shifts from './en/shifts.json';
import stock from './en/stock.json';
import workOrders from './en/work-orders.json';

const en = {
  approvals,
  attendance,
  auth,
  common,
  home,
  kit,
  map,
  media,
  notifications,
  requests,
  shifts,
  stock,
  workOrders,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

export { i18next };
