import { program } from 'commander';
import { connectToProject, createProjectOption } from './connectToProject.js';
import { runProgram } from './runProgram.js';
import { UsageError } from './UsageError.js';

function createMissingAccountError(email) {
  return new UsageError(`No account has the address ${email}. Its owner must sign in once first.`);
}

async function getAuthUser(auth, email) {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (error.code === 'auth/invalid-email') {
      throw new UsageError(`"${email}" is not an email address.`);
    }
    throw error.code === 'auth/user-not-found' ? createMissingAccountError(email) : error;
  }
}

async function setCuratorRole({ auth, db }, email, isCurator) {
  const { uid, customClaims } = await getAuthUser(auth, email);
  const user = await db.doc(`users/${uid}`).get();
  if (!user.exists) {
    throw createMissingAccountError(email);
  }
  const { curator, ...otherClaims } = customClaims ?? {};
  // The claim is written first, because a running app refreshes its ID token when `role` changes.
  await auth.setCustomUserClaims(uid, { ...otherClaims, ...(isCurator && { curator: true }) });
  await user.ref.update(isCurator ? { role: 'curator', is_suspended: false } : { role: 'member' });
}

program
  .name('npm run curator:grant --')
  .description('Gives an existing account the curator claim and role.')
  .argument('<email>', 'the address that the account signs in with', (text) =>
    text.trim().toLowerCase(),
  )
  .addOption(createProjectOption())
  .option('--revoke', 'make the account a member again')
  .action(async (email, { project, revoke }) => {
    await setCuratorRole(await connectToProject(project), email, !revoke);
    console.log(
      revoke
        ? `${email} is a member in ${project}. An ID token issued earlier is valid for up to an hour.`
        : `${email} is a curator in ${project}.`,
    );
  });

await runProgram(program);
