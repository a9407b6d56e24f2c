"""A pymodbus server on the given port. Prints each write; a line "TABLE ADDRESS VALUE" sets a value."""
import sys
import threading

from pymodbus.datastore import ModbusSequentialDataBlock, ModbusServerContext, ModbusSlaveContext
from pymodbus.server import StartTcpServer


class Table(ModbusSequentialDataBlock):
    def __init__(self, name):
        super().__init__(0, [0] * 32)
        self.name = name

    def setValues(self, address, values):
        super().setValues(address, values)
        print("write", self.name, address, int(values[0]), flush=True)


tables = {name: Table(name) for name in ("coil", "input", "register", "inputRegister")}


def obey():
    for line in sys.stdin:
        name, address, value = line.split()
        tables[name].values[int(address)] = int(value)


threading.Thread(target=obey, daemon=True).start()
unit = ModbusSlaveContext(
    co=tables["coil"], di=tables["input"], hr=tables["register"], ir=tables["inputRegister"], zero_mode=True
)
StartTcpServer(
    context=ModbusServerContext(slaves=unit, single=True),
    address=("127.0.0.1", int(sys.argv[1])),
    allow_reuse_address=True,
)
