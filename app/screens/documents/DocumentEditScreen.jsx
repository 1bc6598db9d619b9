import { useWatch } from "react-hook-form";
import { hasSignature } from "../../../core/entities/document.js";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import PdfField from "../../components/documents/PdfField";
import TextField from "../../components/form/TextField";
import { peopleAt } from "../../components/office/people.js";
import SiteField, { soleSiteOf } from "../../components/office/SiteField";
import RecordForm from "../../components/records/RecordForm";
import RecordsField from "../../components/records/RecordsField";
import { ROLE_LABELS } from "../../constants/labels.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useGo from "../../hooks/useGo.js";
import useWording from "../../hooks/useWording.js";

function DocumentFields({ form, document }) {
  const { t } = useWording();
  const siteId = useWatch({ control: form.control, name: "siteId" });
  return (
    <Card>
      {document && hasSignature(document) ? (
        <Notice message={t("The file cannot change once someone has signed")} />
      ) : (
        <PdfField form={form} />
      )}
      <TextField form={form} name="title" label={t("Title")} />
      <SiteField form={form} hint={t("Requesters see and sign only their own sites' documents.")} />
      {document?.status !== "signed" && (
        <RecordsField
          form={form}
          name="signers"
          itemKey="userId"
          label={t("Signers")}
          entity="User"
          where={peopleAt(siteId)}
          orderBy={["name"]}
          titleOf={({ name }) => name}
          linesOf={({ role }) => [t(ROLE_LABELS[role].label)]}
        />
      )}
    </Card>
  );
}

export default function DocumentEditScreen({ id }) {
  const go = useGo();
  const { user } = useWorkplace();
  return (
    <RecordForm
      entity="Document"
      id={id}
      initial={id ? undefined : { siteId: soleSiteOf(user) }}
      onSaved={(savedId) => (id ? go.back() : go.replace("Document", { id: savedId }))}
    >
      {(form, document) => <DocumentFields form={form} document={document} />}
    </RecordForm>
  );
}
