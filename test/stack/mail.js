/** Resolves to the `{ to, subject, text, headers, code }` messages sent to `email`, oldest first. */
async function listMail(stack, email) {
  const reply = await fetch(`${stack.mailUrl}/messages?${new URLSearchParams({ to: email })}`);
  return reply.json();
}

/** The server sends a code within its request, so the code is here once that request has ended. */
async function getSignInCode(stack, email) {
  const message = (await listMail(stack, email)).findLast(({ code }) => code);
  if (!message) throw new Error(`The mail sink has no sign-in code for ${email}`);
  return message.code;
}

module.exports = { getSignInCode, listMail };
