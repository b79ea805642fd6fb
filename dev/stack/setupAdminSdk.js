// Adapts firebase-admin to the emulator for the dev functions, the Node tests and the benchmarks.
import { installAdminIndexGuard } from '../indexGuard/installAdminIndexGuard.js';
import { installTransactionRetry } from './installTransactionRetry.js';

installAdminIndexGuard();
installTransactionRetry();
