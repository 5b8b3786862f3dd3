from tests.stub_server import StubReply

ACCEPTED = StubReply({"status": "accepted", "ticketNumber": "HD-7"})
ACCEPTED_TOO_LATE = StubReply(ACCEPTED.body, is_delayed=True)
REJECTED = StubReply({"message": "The enrolment has ended."}, status=422)
SERVER_ERROR = StubReply(status=500)
HTML_PAGE = StubReply("<html>Sign in to the guest network</html>")
