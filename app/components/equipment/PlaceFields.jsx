import { useWatch } from "react-hook-form";
import { useOptions, useRecord } from "../../hooks/useLive.js";
import useWording from "../../hooks/useWording.js";
import SelectField from "../form/SelectField";
import TextField from "../form/TextField";

export const sectorOptions = (sectors) =>
  [...new Set(sectors)].filter(Boolean).map((sector) => ({ value: sector, label: sector }));

/** A site and one of its sectors. Where the site lists none, the sector is typed. */
export default function PlaceFields({ form, siteName = "siteId", sectorName = "sector" }) {
  const { t } = useWording();
  const [siteId, sector] = useWatch({ control: form.control, name: [siteName, sectorName] });
  const sites = useOptions("Site");
  const sectors = useRecord("Site", siteId)?.sectors ?? [];
  const field = { form, name: sectorName, label: t("Sector") };
  return (
    <>
      <SelectField
        form={form}
        name={siteName}
        label={t("Site")}
        placeholder={t("Choose")}
        options={sites}
        hint={sites.length === 0 && t("An admin adds sites in Settings.")}
      />
      {sectors.length > 0 ? (
        <SelectField
          {...field}
          placeholder={t("Choose")}
          options={sectorOptions([...sectors, sector])}
        />
      ) : (
        <TextField {...field} />
      )}
    </>
  );
}
