const packagedMock = jest.requireActual("@gorhom/bottom-sheet/mock");
const { Portal, PortalProvider } = jest.requireActual("@gorhom/portal");

/** The packaged mock renders inline; the real modal renders outside its screen. */
class BottomSheetModal extends packagedMock.BottomSheetModal {
  render() {
    return <Portal>{this.props.children}</Portal>;
  }
}

export const bottomSheetMock = {
  ...packagedMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
