import useGo from "../../hooks/useGo.js";
import { useRecord } from "../../hooks/useLive.js";
import useWording from "../../hooks/useWording.js";
import Button from "../common/Button";
import Card from "../common/Card";
import Notice from "../common/Notice";
import Text from "../common/Text";
import PhotoStrip from "../media/PhotoStrip";
import Comment from "../records/Comment";
import ReopeningNotice from "../tickets/ReopeningNotice";

/** What was asked for: the order's own text, and its ticket's text, photos and comments. */
export default function RequestCard({ order }) {
  const { t, format } = useWording();
  const go = useGo();
  const ticket = useRecord("Ticket", order.ticketId);
  const texts = [...new Set([ticket?.description, order.description])].filter(Boolean);
  if (texts.length === 0) return null;

  return (
    <Card
      title={t("Request")}
      accessory={
        ticket && (
          <Button
            label={ticket.number}
            kind="plain"
            onPress={() => go("Ticket", { id: ticket.id })}
          />
        )
      }
    >
      {ticket?.patientAffected && (
        <Notice
          tone="danger"
          title={t("A patient was affected")}
          message={t("Only a coordinator can release this device to service.")}
        />
      )}
      {ticket && <ReopeningNotice ticket={ticket} />}
      {texts.map((text) => (
        <Text key={text} selectable>
          {text}
        </Text>
      ))}
      {ticket && (
        <>
          <PhotoStrip urls={ticket.photoUrls} />
          <Text kind="small" muted>
            {`${ticket.openedByName} · ${format.dateTime(ticket.createdAt)}`}
          </Text>
          {ticket.comments.map((comment) => (
            <Comment key={comment.id} comment={comment} />
          ))}
        </>
      )}
    </Card>
  );
}
