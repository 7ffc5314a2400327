// The date and time picker as an HTML input, with the native picker's props.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export default function DateTimeInput({ mode, value, onValueChange }) {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleChange(event) {
    if (event.target.value === '') return;
    const { date, time } = { ...parts, [mode]: event.target.value };
    onValueChange(event, parseISO(`${date}T${time}`));
  }

  return (
    <input
      type={mode}
      aria-label={mode}
      value={parts[mode]}
      onChange={handleChange}
      style={{ minHeight: 44, fontSize: 16 }}
    />
  );
}
