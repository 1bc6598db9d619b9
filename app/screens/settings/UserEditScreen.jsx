import { useState } from "react";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Facts from "../../components/common/Facts";
import Text from "../../components/common/Text";
import CheckboxField from "../../components/form/CheckboxField";
import TextField from "../../components/form/TextField";
import RecordForm from "../../components/records/RecordForm";
import AccessFields from "../../components/settings/AccessFields";
import LinkSheet from "../../components/settings/LinkSheet";
import useWording from "../../hooks/useWording.js";
import { makeResetLink } from "../../utils/api/userService.js";

export default function UserEditScreen({ id }) {
  const { t } = useWording();
  const [link, setLink] = useState(null);
  return (
    <RecordForm entity="User" id={id}>
      {(form, user) => (
        <>
          <Card>
            <Facts items={[[t("E-mail"), user.email]]} />
            <TextField form={form} name="name" label={t("Name")} />
            <AccessFields form={form} />
          </Card>
          <Card title={t("Signing in")}>
            <CheckboxField form={form} name="active" label={t("Active")} />
            <Text kind="small" muted>
              {t("A deactivated user cannot sign in or sync. Their past work stays.")}
            </Text>
            {user.active && (
              <Button
                label={t("New password link")}
                icon="key-outline"
                kind="outline"
                onPress={() => makeResetLink(id).then(setLink)}
              />
            )}
          </Card>
          {link && <LinkSheet link={link} onClose={() => setLink(null)} />}
        </>
      )}
    </RecordForm>
  );
}
