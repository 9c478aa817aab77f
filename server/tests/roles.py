"""The callers of the permission table, and the groups that `routes.py` files name."""

ANONYMOUS = "anonymous"
NON_MEMBER = "non_member"
REMOVED_MEMBER = "removed_member"
SPONSOR_REP = "sponsor_rep"
STAFF = "staff"
OWNER = "owner"

OWNER_ONLY = [OWNER]
TEAM = [STAFF, OWNER]
MEMBERS = [SPONSOR_REP, *TEAM]
SIGNED_IN = [NON_MEMBER, REMOVED_MEMBER, *MEMBERS]
PUBLIC = [ANONYMOUS, *SIGNED_IN]
