import { Command } from 'commander';

import { runProgram } from '../program';
import { addBookingCommands } from './bookings';
import { addMonitoringCommands } from './monitoring';
import { addPayoutCommands } from './payouts';
import { addPractitionerCommands } from './practitioners';
import { addTicketCommands } from './tickets';

const program = new Command('office')
  .description("Loupe's back office. It calls the server at PUBLIC_URL with OFFICE_API_KEY.")
  .showHelpAfterError();

addPractitionerCommands(program);
addPayoutCommands(program);
addBookingCommands(program);
addTicketCommands(program);
addMonitoringCommands(program);
runProgram(program);
