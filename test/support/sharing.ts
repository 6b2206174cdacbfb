async function sendSuccessfully(user, method, path, requestBody?) {
  const { status, body } = await user.sendRequest(method, path, requestBody);
  if (status !== 200) throw new Error(`${method} ${path} failed: ${JSON.stringify(body)}`);
  return body;
}

/** Leaves the invitation pending. `target` is `{hiveId}` or `{apiaryId}`. Resolves to the share's id. */
export async function inviteMember(owner, member, target, role = 'editor') {
  return (await sendSuccessfully(owner, 'POST', '/shares', { ...target, email: member.email, role })).id;
}

/** Invites `member`, who accepts. Resolves to the share's id. */
export async function shareWith(owner, member, target, role = 'editor') {
  const shareId = await inviteMember(owner, member, target, role);
  await sendSuccessfully(member, 'POST', `/shares/${shareId}/accept`);
  return shareId;
}

export const changeRole = (owner, shareId, role) => sendSuccessfully(owner, 'PATCH', `/shares/${shareId}`, { role });

export const endShare = (user, shareId) => sendSuccessfully(user, 'DELETE', `/shares/${shareId}`);
