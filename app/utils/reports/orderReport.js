import { wallTime } from "../../../core/calendar.js";
import { readableNumber } from "../../../core/ids.js";
import { mediaHash } from "../../../core/media.js";
import { ORDER_TYPE, PRIORITY } from "../../constants/labels.js";
import { FAILURE_CODE, OUTCOME } from "../../constants/orderLabels.js";
import { labelIn, laborText, markLabel } from "../orders/orderWording.js";
import {
  columns,
  facts,
  html,
  paragraph,
  photoLines,
  picture,
  reportShell,
  section,
  smallPrint,
  table,
  together,
  toned,
} from "./reportShell.js";

const verdict = (label, t) =>
  label && toned(label.tone === "neutral" ? "muted" : label.tone, t(label.label));

const equipmentPart = ({ order, site, t }) =>
  section(
    t("Equipment"),
    facts([
      [t("Tag"), order.deviceTag],
      [t("Name"), order.deviceName],
      [t("Manufacturer"), order.nameplate?.manufacturer],
      [t("Model"), order.nameplate?.model],
      [t("Serial"), order.nameplate?.serial],
      [t("Registration number"), order.nameplate?.regRegistration],
      [t("Site"), site?.name],
      [t("Sector"), order.sector],
    ]),
  );

const servicePart = ({ order, t, format, time }) =>
  section(
    t("Service"),
    facts([
      [t("Type"), labelIn(ORDER_TYPE, order.type, t)],
      [t("Priority"), labelIn(PRIORITY, order.priority, t)],
      [t("Technician"), order.assigneeName],
      [t("Ticket"), order.ticketId && readableNumber("T", order.ticketId)],
      [t("Opened"), time(order.createdAt)],
      [t("Due date"), format.day(order.dueDate)],
      [t("Started"), time(order.startedAt)],
      [t("Work finished"), time(order.finishedAt)],
      [t("Labor"), laborText(order.laborMinutes)],
      [t("Outcome"), verdict(OUTCOME[order.outcome], t)],
      order.finishedBy !== order.assigneeId && [t("Finished by"), order.finishedByName],
      order.adoptedFrom && [t("Late work of"), readableNumber("OS", order.adoptedFrom)],
    ]),
  );

const workParts = ({ order, t, format }) => [
  order.description && section(t("Request"), paragraph(order.description)),
  section(
    t("Diagnosis"),
    order.failureCode &&
      paragraph(html`<b>${t("Failure code")}:</b> ${labelIn(FAILURE_CODE, order.failureCode, t)}`),
    paragraph(order.diagnosis),
  ),
  order.checklist.length > 0 &&
    section(
      t("Checklist"),
      table(
        [
          { label: t("Item"), width: 82 },
          { label: t("Result"), width: 18 },
        ],
        order.checklist.map((line) => [line.item, verdict(markLabel(line), t)]),
      ),
    ),
  section(
    t("Parts"),
    order.parts.length === 0
      ? paragraph(t("No parts used"))
      : table(
          [
            { label: t("Part"), width: 82 },
            { label: t("Quantity"), width: 18 },
          ],
          order.parts.map(({ name, qty }) => [name, format.number(qty)]),
        ),
  ),
  order.notes && section(t("Notes"), paragraph(order.notes)),
];

function photosPart({ order, pictures, t }) {
  const photos = order.photoUrls.map((url, index) => ({
    url,
    bytes: pictures.get(url),
    caption: t("Photo {{number}} of {{total}}", {
      number: index + 1,
      total: order.photoUrls.length,
    }),
  }));
  if (photos.length === 0) return null;
  const [first, ...rest] = photoLines(photos.filter(({ bytes }) => bytes));
  const gaps = photos
    .filter(({ bytes }) => !bytes)
    .map(({ url, caption }) => [
      paragraph(toned("danger", `${caption}: ${t("Missing from this copy")}`)),
      smallPrint(`SHA-256: ${mediaHash(url)}`),
    ]);
  return [together(section(t("Photos"), first)), rest, gaps];
}

const signaturePart = ({ order, pictures, t, time, timeZone }) =>
  together(
    section(
      t("Signature"),
      columns(
        [50, 50],
        [
          picture(pictures.get(order.signatureUrl), 220, 80),
          [
            paragraph(t("I confirm that the work described here was carried out.")),
            paragraph(html`<b>${order.signerName}</b>`),
            paragraph(time(order.completedAt)),
          ],
        ],
      ),
      order.signedByName &&
        smallPrint(t("Signature taken in the account of {{name}}.", { name: order.signedByName })),
      smallPrint(t("Times are in the {{zone}} time zone.", { zone: timeZone })),
      smallPrint(`${t("SHA-256 of the signed content")}: ${order.contentHash}`),
    ),
  );

/** A done order as a document. `pictures` maps its files' URLs to their bytes; a photo not there is named as missing. */
export function orderReport({ order, organization, site, pictures, t, format }) {
  const { timeZone, name, taxId } = organization;
  const time = (instant) => instant && format.dateTime(wallTime(instant, timeZone));
  const report = { order, site, pictures, t, format, time, timeZone };
  return reportShell({
    organization: name,
    details: [t("Clinical engineering"), taxId].filter(Boolean).join(" · "),
    title: t("Work order"),
    number: order.number,
    body: [equipmentPart, servicePart, workParts, photosPart, signaturePart].map((part) =>
      part(report),
    ),
  });
}
