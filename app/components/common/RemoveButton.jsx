import Button from "./Button";

export default function RemoveButton(props) {
  return <Button icon="trash-outline" kind="plain" danger iconOnly {...props} />;
}
