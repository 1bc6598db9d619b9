import { View } from "react-native";
import useWording from "../../hooks/useWording.js";
import Card from "../common/Card";
import CommentBox from "./CommentBox";
import TimelineEntry from "./TimelineEntry";

export default function Comments({ entity, record: { id, comments } }) {
  const { t } = useWording();
  return (
    <Card title={t("Comments")}>
      {comments.length > 0 && (
        <View>
          {comments.map((comment) => (
            <TimelineEntry key={comment.id} {...comment} isLast={comment === comments.at(-1)} />
          ))}
        </View>
      )}
      <CommentBox entity={entity} id={id} />
    </Card>
  );
}
