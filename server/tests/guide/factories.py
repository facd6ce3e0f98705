def send_message(student, text):
    return student.post("/guide/messages", json={"text": text})


def get_reply(student, text):
    return send_message(student, text).json()["reply"]


def count_remaining(student):
    return student.get("/guide/messages").json()["remainingCount"]


def list_memories(student):
    return student.get("/guide/memories").json()["items"]
