import { newPasswordSchema } from "../../../core/accounts.js";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import useWording from "../../hooks/useWording.js";
import { acceptInvitation } from "../../utils/api/sessionService.js";

export default function InvitationScreen({ token }) {
  const { t } = useWording();
  return (
    <FormScreen
      schema={newPasswordSchema}
      action={t("Save and sign in")}
      onSubmit={({ password }) => acceptInvitation({ inviteToken: token, password })}
    >
      {(form) => (
        <TextField
          form={form}
          name="password"
          type="password"
          autoComplete="new-password"
          label={t("Password")}
          hint={t("At least 8 characters")}
          onSubmitEditing={form.submit}
        />
      )}
    </FormScreen>
  );
}
