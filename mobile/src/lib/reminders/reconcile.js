// Makes the system's list of scheduled notifications equal to the reminder plan.

function isSameNotification(left, right) {
  return (
    left.id === right.id &&
    left.date.getTime() === right.date.getTime() &&
    ['title', 'body', 'kind', 'targetId'].every((key) => left.content[key] === right.content[key])
  );
}

function subtractNotifications(notifications, others) {
  return notifications.filter((entry) => !others.some((other) => isSameNotification(entry, other)));
}

/** `reminders` is the reminder service; `t` translates the notification text. */
export async function reconcileReminders(plan, reminders, t) {
  const planned = plan.map(({ id, date, kind, values, targetId = null }) => {
    const title = t(`reminders.${kind}.title`);
    const body = t(`reminders.${kind}.body`, values);
    return { id, date, content: { title, body, kind, targetId } };
  });
  const scheduled = await reminders.listScheduled();

  for (const { id } of subtractNotifications(scheduled, planned)) {
    await reminders.cancel(id);
  }
  for (const { id, date, content } of subtractNotifications(planned, scheduled)) {
    await reminders.schedule(id, date, content);
  }
}
