import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import useWording from "../../hooks/useWording.js";
import PickerButton from "./PickerButton";

/** A calendar day, `YYYY-MM-DD`, or null. */
export default function DateInput({ label, value, invalid, onChange }) {
  const { t, format } = useWording();
  const [isOpen, setOpen] = useState(false);

  function choose(_, date) {
    setOpen(false);
    onChange(lightFormat(date, "yyyy-MM-dd"));
  }

  return (
    <>
      <PickerButton
        label={label}
        text={format.day(value)}
        placeholder={t("Choose")}
        icon="calendar-outline"
        invalid={invalid}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          value={value ? parseISO(value) : new Date()}
          mode="date"
          display={process.env.EXPO_OS === "ios" ? "inline" : "default"}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
