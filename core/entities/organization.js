import { ADMINS, EVERYONE, requireRole } from "../access.js";
import { DEFAULT_TIME_ZONE, isTimeZone } from "../calendar.js";
import { defineEntity } from "../change/defineEntity.js";
import { targetsSchema } from "../cycle/targets.js";
import { line, shape } from "../fields.js";
import { isCnpj } from "../office/cnpj.js";
import { phrase } from "../text.js";

export const organizationSchema = shape({
  name: line().required(),
  taxId: line(40)
    .uppercase()
    .test("cnpj", phrase("Not a valid CNPJ. Check its digits."), (text) => !text || isCnpj(text)),
  timeZone: line().default(DEFAULT_TIME_ZONE).test("zone", phrase("Unknown time zone"), isTimeZone),
  targets: targetsSchema,
});

export default defineEntity({
  name: "Organization",
  label: phrase("Organization"),
  schema: organizationSchema,
  audience: () => [EVERYONE],

  update(rule) {
    requireRole(rule.actor, ADMINS);
    rule.put("Organization", rule.merged());
  },
});
