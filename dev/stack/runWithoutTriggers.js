async function sendHubCommand({ host, ports }, command) {
  const response = await fetch(`http://${host}:${ports.hub}/functions/${command}`, {
    method: 'PUT',
  });
  if (!response.ok) {
    throw new Error(`The emulator hub answered ${command} with status ${response.status}`);
  }
}

/** Runs a bulk write with the triggers off, since the emulator starts a process per concurrent event. */
export async function runWithoutTriggers(addresses, writeDocuments) {
  await sendHubCommand(addresses, 'disableBackgroundTriggers');
  try {
    return await writeDocuments();
  } finally {
    await sendHubCommand(addresses, 'enableBackgroundTriggers');
  }
}
