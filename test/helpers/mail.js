// The server answers only after its email was accepted, so these need not wait.

export function listEmails({ smtpServer }, address) {
  return smtpServer.messages.filter(({ to }) => to === address);
}

export function getLastEmail(server, address) {
  return listEmails(server, address).at(-1);
}

/** The code in the subject of the last email to `address`, or undefined when it has none. */
export function getEmailedCode(server, address) {
  return /\b\d{8}\b/.exec(getLastEmail(server, address).subject)?.[0];
}
