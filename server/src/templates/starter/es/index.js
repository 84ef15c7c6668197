import chemicalStorage from './chemicalStorage.js';
import electricalSafety from './electricalSafety.js';
import fireSafety from './fireSafety.js';
import forkliftsAndLoading from './forkliftsAndLoading.js';
import generalAreaSafety from './generalAreaSafety.js';
import housekeeping from './housekeeping.js';
import machineGuarding from './machineGuarding.js';
import personalProtectiveEquipment from './personalProtectiveEquipment.js';
import workAtHeight from './workAtHeight.js';

export default [
  generalAreaSafety,
  fireSafety,
  electricalSafety,
  machineGuarding,
  chemicalStorage,
  forkliftsAndLoading,
  workAtHeight,
  personalProtectiveEquipment,
  housekeeping,
];
