import { useState } from "react";
import { commentSchema } from "../../../core/cycle/comments.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import { useDraftSaving, useStoredDraft } from "../../hooks/useDraft.js";
import useSchemaForm from "../../hooks/useSchemaForm.js";
import useWording from "../../hooks/useWording.js";
import { newId } from "../../utils/newId.js";
import Button from "../common/Button";
import Row from "../common/Row";
import SubmitButton from "../form/SubmitButton";
import TextField from "../form/TextField";
import PhotosField from "../media/PhotosField";

function Composer({ entity, id, draftName, draft }) {
  const { t } = useWording();
  const { store } = useWorkplace();
  const [hasPhotos, setHasPhotos] = useState(draft?.photoUrls?.length > 0);
  const form = useSchemaForm(commentSchema, {
    initial: draft,
    async onSubmit(comment) {
      await store.update(
        entity,
        id,
        { comments: [{ ...comment, id: newId() }] },
        { draft: draftName },
      );
      form.reset(commentSchema.getDefault());
      setHasPhotos(false);
    },
  });
  useDraftSaving(form, draftName);

  return (
    <>
      <TextField
        form={form}
        name="text"
        type="paragraph"
        label={t("Add a comment")}
        style={{ minHeight: 68 }}
      />
      {hasPhotos && <PhotosField form={form} hint={t("Leave out patients' names and faces.")} />}
      <Row spread>
        {!hasPhotos && (
          <Button
            label={t("Attach photos")}
            icon="camera-outline"
            kind="outline"
            iconOnly
            onPress={() => setHasPhotos(true)}
          />
        )}
        <SubmitButton form={form} label={t("Send comment")} kind="outline" />
      </Row>
    </>
  );
}

/** Adds a comment to a ticket or a work order. What is typed is kept until it is sent. */
export default function CommentBox({ entity, id }) {
  const draftName = `${entity}/${id}/comment`;
  const draft = useStoredDraft(draftName);
  return draft === undefined ? null : <Composer {...{ entity, id, draftName, draft }} />;
}
