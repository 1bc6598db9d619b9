import { ADMINS, MANAGERS, STAFF } from "../../../core/access.js";
import { phrase } from "../../../core/text.js";
import CoverageCaveat from "../../components/recalls/CoverageCaveat";
import DeviceAlerts from "../../components/recalls/DeviceAlerts";
import OpenAlertsCard from "../../components/recalls/OpenAlertsCard";
import YourUnitsCard from "../../components/recalls/YourUnitsCard";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useLive from "../../hooks/useLive.js";
import AlertPasteScreen from "../../screens/operator/AlertPasteScreen";
import AlertSourcesScreen from "../../screens/operator/AlertSourcesScreen";
import LeadsScreen from "../../screens/operator/LeadsScreen";
import AlertAuditScreen from "../../screens/recalls/AlertAuditScreen";
import AlertReviewListScreen from "../../screens/recalls/AlertReviewListScreen";
import AlertReviewScreen from "../../screens/recalls/AlertReviewScreen";
import UncheckedDevicesScreen from "../../screens/recalls/UncheckedDevicesScreen";
import { countAlertsToReview } from "../../utils/recalls/queries.js";

const OPERATOR = { roles: ADMINS, operatorOnly: true };

function useAlertsToReview() {
  const { user } = useWorkplace();
  return useLive(["AlertMatch"], (store) => countAlertsToReview(store, { user }), user).data;
}

export default [
  {
    name: "AlertReviews",
    path: "alert-reviews",
    screen: AlertReviewListScreen,
    title: phrase("Alerts to review"),
    roles: MANAGERS,
    icon: "warning",
    menu: 40,
    useBadge: useAlertsToReview,
    homeCount: {
      label: phrase("Alerts to review"),
      icon: "warning-outline",
      entity: "AlertMatch",
      count: countAlertsToReview,
      params: { view: "review" },
      Caveat: CoverageCaveat,
    },
  },
  {
    name: "AlertReview",
    path: "alert-reviews/:id",
    screen: AlertReviewScreen,
    title: phrase("Alert"),
    roles: STAFF,
    list: "AlertReviews",
    deviceCard: { Component: OpenAlertsCard },
    deviceTab: { label: phrase("Alerts"), Component: DeviceAlerts },
    alertCard: { Component: YourUnitsCard },
  },
  {
    name: "UncheckedDevices",
    path: "unchecked-equipment",
    screen: UncheckedDevicesScreen,
    title: phrase("Could not be checked"),
    roles: MANAGERS,
  },
  {
    name: "AlertAudit",
    path: "alert-audit",
    screen: AlertAuditScreen,
    title: phrase("Alert audit report"),
    roles: MANAGERS,
  },
  {
    name: "AlertSources",
    path: "alert-sources",
    screen: AlertSourcesScreen,
    title: phrase("Alert sources"),
    ...OPERATOR,
    icon: "cloud-download",
    menu: 200,
  },
  {
    name: "AlertPaste",
    path: "alert-sources/paste",
    screen: AlertPasteScreen,
    title: phrase("Paste an alert"),
    ...OPERATOR,
  },
  {
    name: "Leads",
    path: "sales-requests",
    screen: LeadsScreen,
    title: phrase("Quotes and demos"),
    ...OPERATOR,
    icon: "mail",
    menu: 210,
  },
];
