import {runCommand} from './command';
import {migrateDatabase} from './db/migrate';
import {depsFrom, readEnvironment} from './environment';
import {USAGE, enrol, parseEnrolment} from './operators/enrol';

runCommand(async () => {
  const enrolment = parseEnrolment(process.argv.slice(2));
  if (!enrolment) {
    console.log(USAGE);
    return;
  }
  const deps = depsFrom(readEnvironment(process.env));
  await migrateDatabase(deps.db);
  const {link, mail} = await enrol(deps, enrolment);
  await deps.db.$client.end();

  console.log(`${enrolment.email} chooses a password at this link:\n${link}`);
  await deps.mailer?.send(mail).then(
    () => console.log('The link has been mailed.'),
    (error: Error) => console.error(`It was not mailed: ${error.message}`),
  );
});
